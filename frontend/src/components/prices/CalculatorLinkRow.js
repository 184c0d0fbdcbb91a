import { useNavigation } from '@react-navigation/native';
import { calculatorStrings } from '../../constants/strings/calculator';
import { screenTitles } from '../../constants/strings/navigation';
import { ListRow } from '../layout/ListRow';

/** Opens the calculator. `values` optionally fills its first row. */
export function CalculatorLinkRow({ values }) {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="calculator-outline"
      title={screenTitles.calculator}
      subtitle={calculatorStrings.linkHint}
      onPress={() => navigation.navigate('Calculator', values)}
    />
  );
}
