import { FormField } from '../controls/FormField';

/** The `password` field of a form. */
export function PasswordField(fieldProps) {
  return (
    <FormField
      name="password"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
