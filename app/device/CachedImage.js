/** An image that stays on disk, so that a picture is downloaded once. */
export { default } from '@d11/react-native-fast-image'
