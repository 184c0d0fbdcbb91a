import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { myStrings } from '../../constants/strings/my';
import { screenTitles } from '../../constants/strings/navigation';
import { useProfile } from '../../hooks/useAccount';
import { useActiveTabPress } from '../../hooks/useActiveTabPress';
import { useIsSignedIn } from '../../hooks/useSession';
import { reloadUserData } from '../../services/userCache';
import { AccountSection } from './AccountSection';
import { AppSections } from './AppSections';
import { GuestCard } from './GuestCard';
import { NotificationSection } from './NotificationSection';
import { WishlistSection } from './WishlistSection';

export function MyScreen() {
  const isSignedIn = useIsSignedIn();
  const { data: profile } = useProfile();
  const subtitle = profile ? myStrings.greeting(profile.nickname) : myStrings.subtitle;
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);
  useActiveTabPress(reloadUserData);

  return (
    <Screen header={<TabHeader title={screenTitles.my} subtitle={subtitle} />}>
      {isSignedIn ? (
        <ScrollContent key="user" ref={scrollRef} onRefresh={reloadUserData}>
          <OfflineBanner />
          <WishlistSection />
          <NotificationSection />
          <AppSections />
          <AccountSection profile={profile} />
        </ScrollContent>
      ) : (
        <ScrollContent key="guest" ref={scrollRef}>
          <GuestCard />
          <AppSections />
        </ScrollContent>
      )}
    </Screen>
  );
}
