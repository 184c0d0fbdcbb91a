import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';
import { screenTitles } from '../constants/strings/navigation';
import { AboutScreen } from '../screens/about/AboutScreen';
import { LicensesScreen } from '../screens/about/LicensesScreen';
import { BlockedUsersScreen } from '../screens/blockedUsers/BlockedUsersScreen';
import { BrowserScreen } from '../screens/browser/BrowserScreen';
import { CalculatorScreen } from '../screens/calculator/CalculatorScreen';
import { DealDetailScreen } from '../screens/dealDetail/DealDetailScreen';
import { PasswordScreen } from '../screens/password/PasswordScreen';
import { ProductPriceScreen } from '../screens/productPrice/ProductPriceScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TagResultsScreen } from '../screens/tagResults/TagResultsScreen';
import { WishlistScreen } from '../screens/wishlist/WishlistScreen';
import { TabNavigator } from './TabNavigator';

const SCREENS = [
  { name: 'Tabs', component: TabNavigator },
  { name: 'DealDetail', component: DealDetailScreen, title: screenTitles.dealDetail },
  { name: 'ProductPrice', component: ProductPriceScreen, title: screenTitles.productPrice },
  { name: 'TagResults', component: TagResultsScreen, title: screenTitles.tagResults },
  { name: 'Calculator', component: CalculatorScreen, title: screenTitles.calculator },
  { name: 'SignIn', component: SignInScreen, title: screenTitles.signIn },
  { name: 'Wishlist', component: WishlistScreen, title: screenTitles.wishlist },
  { name: 'Password', component: PasswordScreen, title: screenTitles.password },
  { name: 'BlockedUsers', component: BlockedUsersScreen, title: screenTitles.blockedUsers },
  { name: 'About', component: AboutScreen, title: screenTitles.about },
  { name: 'Licenses', component: LicensesScreen, title: screenTitles.licenses },
  { name: 'Browser', component: BrowserScreen, title: screenTitles.browser },
];

const Stack = createStackNavigator();

export function RootNavigator() {
  const animation = useReducedMotion() ? 'fade' : undefined;

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, animation }}>
      {SCREENS.map(({ name, component, ...options }) => (
        <Stack.Screen key={name} name={name} component={component} options={options} />
      ))}
    </Stack.Navigator>
  );
}
