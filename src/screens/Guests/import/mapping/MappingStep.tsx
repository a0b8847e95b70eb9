import {usePreventRemove} from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SubEventSummary} from '../../../../api/subEvents';
import type {Schemas} from '../../../../api/types';
import {Button} from '../../../../components/buttons/Button';
import {createSubmitHandler} from '../../../../components/forms/createSubmitHandler';
import {FormError} from '../../../../components/forms/FormError';
import {OfflineNotice} from '../../../../components/forms/OfflineNotice';
import {ErrorNotice, Notice} from '../../../../components/indicators/Notice';
import {DividedRows} from '../../../../components/layout/Divider';
import {Header} from '../../../../components/layout/Header';
import {Screen} from '../../../../components/layout/Screen';
import {ScrollContent} from '../../../../components/layout/ScrollContent';
import {Text} from '../../../../components/text/Text';
import {joinDetails} from '../../../../utils/text';
import {useIsLargeText} from '../../../../utils/useIsLargeText';
import {toPluralValues} from '../../guestLabels';
import type {ImportDraft, Mapping} from '../useImportDraft';
import {ColumnRow, fieldButtonWidth} from './ColumnRow';
import {FieldSheet} from './FieldSheet';
import {mapColumn, resolveMapping} from './resolveMapping';
import {SheetPills} from './SheetPills';

interface MappingStepProps {
  draft: ImportDraft;
  subEvents: SubEventSummary[];
  onContinue: () => void;
  onClose: (hasEdits: boolean) => void;
}

export function MappingStep({draft, subEvents, onContinue, onClose}: MappingStepProps) {
  const {t} = useTranslation();
  const isLargeText = useIsLargeText();
  const form = useForm();
  const [edits, setEdits] = useState<Mapping>();
  const [openColumn, setOpenColumn] = useState<Schemas['ImportColumn']>();
  const {sheetNames, columns, rowCount, problem, hasSeveralLists} = resolveMapping(
    draft.preview,
    edits,
  );
  const hasEdits = edits !== undefined;

  usePreventRemove(true, () => onClose(hasEdits));

  async function submitMapping() {
    if (edits) {
      await draft.applyMapping({...edits, columns: {...draft.choices.columns, ...edits.columns}});
    }
    onContinue();
  }

  const header = (
    <Header
      title={t('guests.import.mapping.title')}
      caption={joinDetails(draft.fileName, t('guests.import.mapping.step'))}
      backIcon="close"
    />
  );
  const footer = (
    <>
      {hasEdits && <OfflineNotice />}
      <FormError control={form.control} />
      <ErrorNotice message={problem && t(`guests.import.mapping.${problem}`)} />
      <Button
        label={
          rowCount
            ? t('guests.import.mapping.submitRows', toPluralValues(rowCount))
            : t('guests.import.mapping.submit')
        }
        requiresNetwork={hasEdits}
        isDisabled={problem !== undefined}
        isLoading={form.formState.isSubmitting}
        onPress={createSubmitHandler(form, submitMapping)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {draft.preview.sheets.length > 1 && (
          <SheetPills
            sheets={draft.preview.sheets}
            selectedNames={sheetNames}
            onChange={sheets => setEdits({...edits, sheets})}
          />
        )}
        {hasSeveralLists && (
          <Notice tone="info" icon={Info} title={t('guests.import.mapping.severalLists')} />
        )}
        <View>
          {!isLargeText && (
            <View style={styles.headings}>
              <Text weight="semibold">{t('guests.import.mapping.yourColumn')}</Text>
              <Text weight="semibold" style={styles.fieldHeading}>
                {t('guests.import.mapping.goesInto')}
              </Text>
            </View>
          )}
          <DividedRows>
            {columns.map(column => (
              <ColumnRow
                key={column.key}
                column={column}
                subEvents={subEvents}
                onPress={() => setOpenColumn(column)}
              />
            ))}
          </DividedRows>
        </View>
      </ScrollContent>
      {openColumn && (
        <FieldSheet
          column={openColumn}
          subEvents={subEvents}
          onChange={target =>
            setEdits(
              mapColumn(
                {subEventColumns: draft.choices.subEventColumns, ...edits},
                openColumn.key,
                target,
              ),
            )
          }
          onClose={() => setOpenColumn(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headings: {flexDirection: 'row', justifyContent: 'space-between'},
  fieldHeading: {width: fieldButtonWidth},
});
