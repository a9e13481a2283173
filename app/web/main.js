import { AppRegistry } from 'react-native'
import { name } from '../app.json'
import '../index'
import i18n from '../locales'

i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language))

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') })

// A phone has all of its code installed. A browser must download it ahead, or a screen could not open offline. After
// the first visit to this build the files are in its cache, so they need not slow the start.
const preloadScripts = () => {
	document.head.append(document.getElementById('lazy-scripts').content)
	localStorage.setItem('preloaded-build', import.meta.url)
}
if (localStorage.getItem('preloaded-build') === import.meta.url) setTimeout(preloadScripts, 3000)
else preloadScripts()
