// These take part in gesture-handler's arbitration, so a pull to refresh and a sideways swipe never both fire.
export { FlatList, RefreshControl, ScrollView } from 'react-native-gesture-handler';
