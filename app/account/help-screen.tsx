import * as Linking from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackScreenProps } from '@/app/navigation/routes';
import { HelpPoiRow } from '@/components/account/help-poi-row';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useAppSelector } from '@/hooks/use-store';
import { selectCatalogue, selectPois } from '@/store/catalogue-slice';

const EMERGENCY_NUMBER = '112';

const DOCUMENT_ROWS = [
  { documentId: 'terms', icon: 'document' },
  { documentId: 'privacy', icon: 'shield' },
  { documentId: 'credits', icon: 'sparkles' },
] as const;

/** Reads only the stored catalogue and bundled texts, so it works offline. */
export function HelpScreen({ navigation }: StackScreenProps<'Help'>): ReactElement {
  const { t } = useTranslation();
  const resort = useAppSelector((state) => selectCatalogue(state)?.resort);
  const pois = useAppSelector(selectPois);
  const firstAidPois = pois.filter(
    (poi) => poi.serviceKind === 'first_aid' || poi.id === resort?.firstAidPoiId,
  );
  const lostChildPois = pois.filter(
    (poi) => poi.serviceKind === 'lost_children' || poi.id === resort?.lostChildPoiId,
  );

  function openContact(scheme: 'tel' | 'mailto', target: string): void {
    Linking.openURL(`${scheme}:${target.replace(/\s/g, '')}`).catch(() =>
      showToast({ tone: 'warning', message: t('account.help.linkFailed', { target }) }),
    );
  }

  return (
    <Screen title={t('account.help.title')}>
      <Notice title={t('account.help.urgent')} message={t('account.help.urgentHint')} />
      <ListGroup>
        <ListRow
          icon="phone"
          accent="orange"
          title={t('account.help.emergency')}
          subtitle={EMERGENCY_NUMBER}
          onPress={() => openContact('tel', EMERGENCY_NUMBER)}
        />
        {lostChildPois.map((poi) => (
          <HelpPoiRow
            key={poi.id}
            poi={poi}
            icon="family"
            accent="violet"
            title={t('account.help.lostChild')}
          />
        ))}
        {firstAidPois.map((poi) => (
          <HelpPoiRow
            key={poi.id}
            poi={poi}
            icon="firstAid"
            accent="orange"
            title={t('account.help.firstAid')}
          />
        ))}
      </ListGroup>
      {resort && (
        <ListGroup title={t('account.help.contact')}>
          <ListRow
            icon="phone"
            accent="blue"
            title={t('account.help.call')}
            subtitle={resort.phone}
            onPress={() => openContact('tel', resort.phone)}
          />
          <ListRow
            icon="mail"
            accent="teal"
            title={t('account.help.write')}
            subtitle={resort.email}
            onPress={() => openContact('mailto', resort.email)}
          />
        </ListGroup>
      )}
      <ListGroup title={t('account.help.about')}>
        {DOCUMENT_ROWS.map(({ documentId, icon }) => (
          <ListRow
            key={documentId}
            icon={icon}
            accent="slate"
            title={t(`account.${documentId}.title`)}
            onPress={() => navigation.navigate('Document', { documentId })}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
