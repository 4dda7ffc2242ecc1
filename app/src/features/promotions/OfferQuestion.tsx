import { noop } from 'es-toolkit';
import { type ReactNode, useEffect, useState } from 'react';
import { useUpdateUserMutation } from '../../api/auth';
import { AppText, Button, Card, ControlRow, IconTile, Row, Stack, useToast } from '../../components';
import { useRuntime } from '../../context/RuntimeContext';
import { useAuth } from '../../context/useAuth';
import { usePushRegistration } from '../notifications/usePushRegistration';
import { ErrorBanner } from '../query/ErrorBanner';

/** Asks whether to send offers. The server records that it was shown, so no later order or device repeats it. */
export function OfferQuestion(): ReactNode {
  const { user } = useAuth();
  const { profile } = useRuntime();
  const { showToast } = useToast();
  const mutation = useUpdateUserMutation();
  const registerPush = usePushRegistration();
  const [isVisible, setIsVisible] = useState(user?.promosAsked === false);

  useEffect(() => {
    if (isVisible) profile.updateUser({ promosAsked: true }).catch(noop);
  }, [isVisible, profile]);

  function confirmOptIn(): void {
    setIsVisible(false);
    showToast({ message: "You'll hear about new offers" });
    void registerPush();
  }

  if (!isVisible) return null;
  return (
    <Card role="group" aria-label="Offers">
      <Row gap="md">
        <IconTile icon="local-offer" tone="accent" />
        <Stack flex gap="none">
          <AppText variant="bodyStrong">Want to hear about offers?</AppText>
          <AppText variant="bodySmall">You can change this in Settings.</AppText>
        </Stack>
      </Row>
      <ErrorBanner error={mutation.error} />
      <ControlRow align="stretch">
        <Button flex size="small" variant="outline" label="No thanks" onPress={() => setIsVisible(false)} />
        <Button
          flex
          size="small"
          variant="filled"
          label="Send offers"
          loading={mutation.isPending}
          onPress={() => mutation.mutate({ notifyPromos: true }, { onSuccess: confirmOptIn })}
        />
      </ControlRow>
    </Card>
  );
}
