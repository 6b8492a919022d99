import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import DiscoScreen from '../pages/DiscoScreen';
import LightsScreen from '../pages/LightsScreen';
import MoodScreen from '../pages/MoodScreen';
import StrobeScreen from '../pages/StrobeScreen';
import ThemesScreen from '../pages/ThemesScreen';
import { requestTab } from '../store/slices/uiSlice';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

export default function TabNavigator({ navigation }) {
  const dispatch = useDispatch();
  const requestedTab = useSelector((state) => state.ui.requestedTab);

  useEffect(() => {
    if (requestedTab === null) return;
    navigation.navigate('Tabs', { screen: requestedTab }, { pop: true });
    dispatch(requestTab(null));
  }, [dispatch, navigation, requestedTab]);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Lights" component={LightsScreen} />
      <Tab.Screen name="Disco" component={DiscoScreen} />
      <Tab.Screen name="Strobe" component={StrobeScreen} />
      <Tab.Screen name="Mood" component={MoodScreen} />
      <Tab.Screen name="Themes" component={ThemesScreen} />
    </Tab.Navigator>
  );
}
