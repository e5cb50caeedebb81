export { FlatList, RefreshControl, ScrollView } from 'react-native';
