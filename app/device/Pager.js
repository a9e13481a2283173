/** Pages that are swiped sideways. */
export { default } from 'react-native-pager-view'
