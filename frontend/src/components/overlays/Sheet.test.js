import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { pressByRole } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import { useSheet } from '../../hooks/useSheet';
import { TextButton } from '../controls/TextButton';
import { TextField } from '../controls/TextField';
import { Sheet } from './Sheet';

const SheetTextInput = (props) => <TextInput testID="sheet-input" {...props} />;

function SheetOwner() {
  const [sheetProps, openSheet] = useSheet();

  return (
    <>
      <TextButton label="열기" onPress={openSheet} />
      <Sheet {...sheetProps} title="제목">
        <TextField label="이름" />
      </Sheet>
    </>
  );
}

describe('Sheet', () => {
  beforeEach(async () => {
    await renderScreen(SheetOwner, { services: { SheetTextInput } });
    await pressByRole('button', '열기');
  });

  it('hides the screen behind it from screen readers', () => {
    expect(screen.queryByRole('button', { name: '열기' })).toBeNull();
  });

  it('restores the screen when it closes', async () => {
    await pressByRole('button', '닫기');

    expect(screen.getByRole('button', { name: '열기' })).toBeOnTheScreen();
  });

  it('gives its fields the input that avoids the keyboard', () => {
    expect(screen.getByLabelText('이름')).toHaveProp('testID', 'sheet-input');
  });
});
