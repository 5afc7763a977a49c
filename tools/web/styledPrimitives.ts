// All that styled-components needs. It asks for the whole of react-native-web, which would then run at start-up.
export { StyleSheet, Text, View } from 'react-native'
