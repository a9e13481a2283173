import { AppRegistry } from 'react-native'
import { name } from '../app.json'
import '../index'
import i18n from '../locales'

i18n.on('languageChanged', (language) => document.documentElement.setAttribute('lang', language))

AppRegistry.runApplication(name, { rootTag: document.getElementById('root') })
