// All that styled-components gets of React Native in the web build (metro.config.js). `styled.X` needs its X here.
export { StyleSheet, Text, View } from 'react-native';
