import { getActionFromState, StackActions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

const STACKABLE_SCREENS = ['DealDetail', 'ProductPrice', 'TagResults', 'Calculator'];

/** By default, a link to a second deal would replace the open one and inherit its state. */
function buildLinkAction(state, config) {
  const { name, params } = state.routes.at(-1);
  return STACKABLE_SCREENS.includes(name)
    ? StackActions.push(name, params)
    : getActionFromState(state, config);
}

export const linking = {
  prefixes: [createURL('/')],
  getActionFromState: buildLinkAction,
  config: {
    // Puts the tabs beneath a deep-linked screen, so that going back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Feed: '', Drops: 'drops', Codes: 'codes', Alerts: 'alerts', My: 'my' } },
      DealDetail: 'deals/:id',
      ProductPrice: 'products/:id',
      TagResults: 'tags/:tag',
      Calculator: 'calculator',
      SignIn: 'sign-in',
      Wishlist: 'wishlist',
      Password: 'password',
      BlockedUsers: 'blocked-users',
      About: 'about',
      Licenses: 'licenses',
    },
  },
};
