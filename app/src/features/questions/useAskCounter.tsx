import { type AskCounterQuery, askCounterQuerySchema, type NearbyStore } from '@coilside/domain';
import { omit } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { ApiError } from '../../api/ApiError';
import { useAskCounterMutation } from '../../api/questions';
import { type Action, StorePickerSheet, useCurrentMinute } from '../../components';
import { useAuth } from '../../context/useAuth';
import type { CrossRefParams } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { Photo } from '../../services/camera/photo';
import { useAttachedPhoto } from '../../state/nameplatePhoto';
import { getPlateText } from '../crossref/crossRefParams';
import { usePushRegistration } from '../notifications/usePushRegistration';
import { useNearbyStores } from '../stores/useNearbyStores';

export interface QuestionInput {
  params: CrossRefParams;
  /** The unit's serial, when its compressor is under warranty. */
  warrantySerial?: string;
  /** Defaults to the photo from which `params` were read. */
  photo?: Photo;
}

export interface CounterRequest {
  /** Null until the user has a store. The action then asks for one. */
  store: NearbyStore | null;
  photo: Photo | null;
  error: ApiError | null;
  action: Action;
  isPickingStore: boolean;
  /** Render it outside any other sheet. */
  storePicker: ReactElement;
}

/** Leaves out each invalid value, such as a half-typed answer. */
function buildQuery(values: Record<string, unknown>): AskCounterQuery {
  const { issues = [] } = askCounterQuerySchema.safeParse(values).error ?? {};
  return askCounterQuerySchema.parse(
    omit(
      values,
      issues.map(({ path }) => String(path[0])),
    ),
  );
}

/** Sends a lookup to the user's store and opens the question. The server recognizes a repeat, so a retry is safe. */
export function useAskCounter({ params, warrantySerial, photo: givenPhoto }: QuestionInput): CounterRequest {
  const navigation = useAppNavigation();
  const { canOrder } = useAuth();
  const { myStore, stores, originLabel } = useNearbyStores();
  const registerDevice = usePushRegistration();
  const mutation = useAskCounterMutation();
  const [isPickingStore, setIsPickingStore] = useState(false);
  const [pickedStore, setPickedStore] = useState<NearbyStore | null>(null);
  const attachedPhoto = useAttachedPhoto(getPlateText(params), useCurrentMinute());
  const photo = givenPhoto ?? attachedPhoto;
  const store = mutation.error?.code === 'store_unstaffed' ? null : (pickedStore ?? myStore);

  function sendQuestion(targetStore: NearbyStore): void {
    setPickedStore(targetStore);
    const query = buildQuery({
      ...params,
      storeId: targetStore.id,
      warrantySerial,
      underWarranty: warrantySerial ? true : undefined,
    });
    mutation.mutate(
      { query, photo },
      {
        onSuccess({ id }) {
          navigation.navigate('Question', { id });
          void registerDevice();
        },
      },
    );
  }

  function handlePress(): void {
    if (!canOrder) navigation.navigate('SignIn');
    else if (store) sendQuestion(store);
    else setIsPickingStore(true);
  }

  return {
    store,
    photo,
    error: mutation.error,
    action: { label: 'Ask the counter', icon: 'send', loading: mutation.isPending, onPress: handlePress },
    isPickingStore,
    storePicker: (
      <StorePickerSheet
        visible={isPickingStore}
        title="Which store should answer?"
        hint={originLabel}
        stores={stores}
        selectedStoreId={null}
        onSelect={sendQuestion}
        onClose={() => setIsPickingStore(false)}
      />
    ),
  };
}
