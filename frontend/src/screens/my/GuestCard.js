import { StyleSheet } from 'react-native';
import { Card } from '../../components/layout/Card';
import { StateView } from '../../components/states/StateView';
import { signInStrings } from '../../constants/strings/account';
import { myStrings } from '../../constants/strings/my';
import { openSignIn } from '../../services/signInPrompt';

export function GuestCard() {
  return (
    <Card contentStyle={styles.content}>
      <StateView
        illustration="account"
        title={myStrings.guestTitle}
        message={myStrings.guestMessage}
        action={{ label: signInStrings.promptAction, onPress: openSignIn }}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: 0 },
});
