import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberEditor } from '@/components/party/use-member-editor';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import type { Accent } from '@/constants/theme';
import { MAX_PARTY_SIZE } from '@/domain/party';
import { canRide } from '@/domain/poi/heights';
import { useAppSelector } from '@/hooks/use-store';
import { selectPois } from '@/store/catalogue-slice';
import { selectParty } from '@/store/party-slice';

const MEMBER_ACCENTS: Accent[] = ['blue', 'pink', 'green', 'orange', 'violet', 'teal'];

export function PartyScreen(): ReactElement {
  const { t } = useTranslation();
  const party = useAppSelector(selectParty);
  const rides = useAppSelector(selectPois).filter(({ type }) => type === 'attraction');
  const { openEditor, editorSheet } = useMemberEditor();
  const isEmpty = party.length === 0;
  const isFull = party.length >= MAX_PARTY_SIZE;
  const addAction = { label: t('party.add'), icon: 'plus', onPress: () => openEditor() } as const;

  function describeRides(heightCm: number): string | undefined {
    if (rides.length === 0) return undefined;
    const rideCount = rides.filter((ride) => canRide(ride, heightCm)).length;
    return t('party.rideCount', { rideCount, total: rides.length });
  }

  return (
    <Screen
      title={t('party.title')}
      footer={isEmpty || isFull ? undefined : <Button {...addAction} />}
    >
      {isEmpty ? (
        <EmptyState
          icon="users"
          accent="violet"
          title={t('party.empty.title')}
          message={t('party.empty.message')}
          action={addAction}
        />
      ) : (
        <ListGroup>
          {party.map((member, index) => (
            <ListRow
              key={member.id}
              icon="user"
              accent={MEMBER_ACCENTS[index % MEMBER_ACCENTS.length]}
              title={member.name}
              subtitle={describeRides(member.heightCm)}
              value={t('poi.centimetres', { height: member.heightCm })}
              onPress={() => openEditor(member)}
            />
          ))}
        </ListGroup>
      )}
      {isFull && <Notice message={t('party.full', { max: MAX_PARTY_SIZE })} />}
      <Notice tone="neutral" icon="lock" message={t('party.privacy')} />
      {editorSheet}
    </Screen>
  );
}
