import { useNavigation } from '@react-navigation/native';

import { Button, Notice, Screen } from '../../components/ui';

/** The frame of a full-page form. `form` is the result of useMessageForm. */
export function MessageFormScreen({ title, submitLabel, form, children }) {
  const navigation = useNavigation();
  return (
    <Screen
      title={title}
      onBack={() => navigation.goBack()}
      footer={
        <>
          {form.sendError && <Notice tone="danger" message={form.sendError} />}
          <Button label={submitLabel} isLoading={form.isSending} onPress={form.submitForm} />
        </>
      }
    >
      {children}
    </Screen>
  );
}
