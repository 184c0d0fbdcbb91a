import { useState } from 'react';
import { View } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { codeStrings } from '../../constants/strings/codes';
import { createThemedStyles } from '../../hooks/useTheme';
import { CodeCard } from './CodeCard';

export function ExpiredCodes({ codes }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.group}>
      <TextButton
        label={`${codeStrings.expired} ${codes.length}`}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        color="muted"
        aria-expanded={isExpanded}
        pressedScale={0.985}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      />
      {isExpanded && codes.map((code) => <CodeCard key={code.id} code={code} />)}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  group: { gap: spacing.md },
  toggle: { justifyContent: 'space-between', paddingHorizontal: spacing.lg },
}));
