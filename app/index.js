import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import App from './App'
import { name } from './app.json'
import { createStore } from './store'

const store = createStore()

AppRegistry.registerComponent(name, () => () => createElement(App, { store }))
