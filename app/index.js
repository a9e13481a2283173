import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import App from './App'
import { name } from './app.json'
import { watchAlertTaps } from './device/alerts'
import { createStore } from './store'

const store = createStore()
watchAlertTaps()

AppRegistry.registerComponent(name, () => () => createElement(App, { store }))
