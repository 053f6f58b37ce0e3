import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StackScreenProps } from '@/app/navigation/routes';
import { ChoicesForm } from '@/components/itinerary/editor/choices-form';
import { useItineraryDraft } from '@/components/itinerary/editor/use-itinerary-draft';
import { VisitForm } from '@/components/itinerary/editor/visit-form';
import { CatalogueGate } from '@/components/poi/catalogue-gate';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { countVisits, MAX_VISIT_COUNT } from '@/domain/itinerary/choices';
import { findSettingsError } from '@/domain/itinerary/settings';
import { useForecastRefresh } from '@/hooks/use-forecast-refresh';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectCatalogue } from '@/store/catalogue-slice';
import { saveItinerary } from '@/store/itinerary-planning';
import { itineraryDeleted } from '@/store/itinerary-slice';

const STEPS = ['visit', 'choices'] as const;

type EditorProps = StackScreenProps<'ItineraryEditor'>;

function ItineraryEditor({ navigation, route }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openTab = useOpenTab();
  const draft = useItineraryDraft(route.params?.date, route.params?.poiId);
  const { settings, context, choices, savedDate } = draft;
  const [step, setStep] = useState<(typeof STEPS)[number]>(savedDate ? 'choices' : 'visit');
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const error = findSettingsError(settings, context);
  const visitCount = countVisits(choices);

  useForecastRefresh(settings.parkIds, settings.date);
  usePreventRemove(draft.isDirty && !isFinished, ({ data }) => setBlockedAction(data.action));
  // Leaves only after a render has lifted the guard above.
  useEffect(() => {
    if (isFinished) openTab('Itinerary', { date: settings.date });
  }, [isFinished, openTab, settings.date]);

  function saveDraft(): void {
    dispatch(saveItinerary({ ...settings, choices }, savedDate));
    setIsFinished(true);
  }

  function deleteItinerary(): void {
    if (savedDate) dispatch(itineraryDeleted(savedDate));
    setIsDeleteOpen(false);
    setIsFinished(true);
  }

  function discardDraft(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  const isChoosingNext = step === 'visit' && (!savedDate || visitCount === 0);
  const footer = (
    <>
      {error && <Notice tone="danger" message={t(`itinerary.editor.errors.${error}`)} />}
      {visitCount >= MAX_VISIT_COUNT && (
        <Notice message={t('itinerary.editor.limit', { limit: MAX_VISIT_COUNT })} />
      )}
      {isChoosingNext ? (
        <Button
          label={t('itinerary.editor.next')}
          isDisabled={error !== null}
          onPress={() => setStep('choices')}
        />
      ) : (
        <Button
          label={
            visitCount > 0
              ? t('itinerary.editor.submit', { count: visitCount })
              : t('itinerary.editor.pickSomething')
          }
          isDisabled={error !== null || visitCount === 0}
          onPress={saveDraft}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t(savedDate ? 'itinerary.edit' : 'itinerary.editor.title')}
      headerRight={
        savedDate && (
          <IconButton
            icon="trash"
            color="danger"
            label={t('itinerary.delete.action')}
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
      banner={
        <View style={styles.steps}>
          <SegmentedControl
            options={STEPS.map((value) => ({ value, label: t(`itinerary.editor.steps.${value}`) }))}
            value={step}
            onChange={setStep}
          />
        </View>
      }
      footer={footer}
      isScrollable={step === 'visit'}
    >
      {step === 'visit' ? (
        <VisitForm settings={settings} context={context} onChange={draft.setSettings} />
      ) : (
        <ChoicesForm
          parks={context.parks.filter((park) => settings.parkIds.includes(park.id))}
          pois={draft.pois}
          choices={choices}
          onUpdate={draft.updateChoices}
        />
      )}
      <ConfirmSheet
        isOpen={blockedAction !== null}
        isDestructive
        title={t('itinerary.discard.title')}
        message={t('itinerary.discard.message')}
        confirmLabel={t('itinerary.discard.action')}
        cancelLabel={t('itinerary.discard.cancel')}
        onConfirm={discardDraft}
        onClose={() => setBlockedAction(null)}
      />
      <ConfirmSheet
        isOpen={isDeleteOpen}
        isDestructive
        title={t('itinerary.delete.title')}
        message={t('itinerary.delete.message')}
        confirmLabel={t('itinerary.delete.action')}
        onConfirm={deleteItinerary}
        onClose={() => setIsDeleteOpen(false)}
      />
    </Screen>
  );
}

export function ItineraryEditorScreen(props: EditorProps): ReactElement {
  const { t } = useTranslation();
  const hasCatalogue = useAppSelector((state) => selectCatalogue(state) !== null);
  if (hasCatalogue) return <ItineraryEditor {...props} />;

  return (
    <Screen title={t('itinerary.editor.title')}>
      <CatalogueGate />
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
