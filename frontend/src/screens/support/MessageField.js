import { TextField } from '../../components/ui';

/** `form` is the result of useMessageForm. */
export function MessageField({ form, label, placeholder }) {
  return (
    <TextField
      multiline
      label={label}
      placeholder={placeholder}
      value={form.text}
      onChangeText={form.setText}
      error={form.textError}
    />
  );
}
