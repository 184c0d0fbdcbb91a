import { createURL } from 'expo-linking';

export const linking = {
  prefixes: [createURL('/')],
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
