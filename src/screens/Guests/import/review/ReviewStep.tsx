import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../../components/buttons/Button';
import {createSubmitHandler} from '../../../../components/forms/createSubmitHandler';
import {FormError} from '../../../../components/forms/FormError';
import {OfflineNotice} from '../../../../components/forms/OfflineNotice';
import {Header} from '../../../../components/layout/Header';
import {Screen} from '../../../../components/layout/Screen';
import {showSuccessToast} from '../../../../components/overlays/Toast';
import {Text} from '../../../../components/text/Text';
import {joinDetails} from '../../../../utils/text';
import {toPluralValues} from '../../guestLabels';
import type {ImportDraft} from '../useImportDraft';
import {CorrectionSheet} from './CorrectionSheet';
import {describeRemainder, describeResult, getSubmitLabel} from './reviewLabels';
import {ReviewList} from './ReviewList';
import {countActions, type ImportRow} from './rowActions';
import {groupRows, type SectionName} from './sections';

export function ReviewStep({draft, onBack}: {draft: ImportDraft; onBack: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useForm();
  const {isSubmitting} = form.formState;
  const [openSectionName, setOpenSectionName] = useState<SectionName>();
  const [editedRow, setEditedRow] = useState<ImportRow>();
  const {rows, columns} = draft.preview;
  const sections = useMemo(() => groupRows(rows), [rows]);
  const counts = useMemo(() => countActions(rows, draft.actions), [rows, draft.actions]);
  const openSection = sections.find(section => section.name === openSectionName);
  const remainder = describeRemainder(counts);
  const goBack = openSection ? () => setOpenSectionName(undefined) : onBack;

  usePreventRemove(!isSubmitting, goBack);

  async function submitImport() {
    showSuccessToast(describeResult(await draft.saveGuests()));
    navigation.goBack();
  }

  const header = (
    <Header
      title={t('guests.import.review.title')}
      caption={joinDetails(
        t('guests.import.review.rows', toPluralValues(rows.length)),
        columns.length > 0 && t('guests.import.review.step'),
      )}
      onBack={() => !isSubmitting && goBack()}
    />
  );
  const footer = (
    <>
      <OfflineNotice />
      <FormError control={form.control} />
      {remainder !== '' && (
        <Text variant="caption" color="textSecondary" align="center">
          {remainder}
        </Text>
      )}
      <Button
        label={sections.length > 0 ? getSubmitLabel(counts) : t('guests.import.finish')}
        requiresNetwork
        isDisabled={sections.length > 0 && counts.add + counts.update === 0}
        isLoading={isSubmitting}
        onPress={createSubmitHandler(form, submitImport)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ReviewList
        key={openSection?.name}
        draft={draft}
        sections={sections}
        expandedSection={sections.length === 1 ? sections[0] : openSection}
        onExpand={setOpenSectionName}
        onEdit={setEditedRow}
      />
      {editedRow && (
        <CorrectionSheet
          row={editedRow}
          onSubmit={correction => draft.correctRow(editedRow.key, correction)}
          onClose={() => setEditedRow(undefined)}
        />
      )}
    </Screen>
  );
}
