import type { FindEditErrors } from '@leafmark/domain/finds';
import type { TreeDetails } from '@leafmark/domain/observation';
import {
  CHOICE_LABELS,
  formatGirth,
  formatHeight,
  getChoiceLabel,
  parseGirth,
  parseHeight,
  type ChoiceField,
} from '@leafmark/domain/trees';
import { useState, type Ref } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import type { DraftTexts, FindDraft } from '../../hooks/useFindDraft';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { ChoiceChips } from '../base/ChoiceChips';
import { Icon } from '../base/Icon';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';
import { MeasurementField } from './MeasurementField';
import { SiteField } from './SiteField';

const CHOICE_TITLES: [ChoiceField, string][] = [
  ['condition', 'Condition'],
  ['stage', 'Stage'],
  ['origin', 'Planted or wild'],
  ['certainty', 'How sure are you of the name?'],
];

function summarizeDetails({ girthText, heightText, site }: DraftTexts, choices: TreeDetails): string {
  const parts = [
    girthText && `Girth ${girthText}`,
    heightText && `Height ${heightText}`,
    ...CHOICE_TITLES.map(([field]) => getChoiceLabel(choices, field)),
    site,
  ];
  return parts.filter(Boolean).join(' · ') || 'Optional: girth, height, condition, site';
}

interface TreeDetailsSectionProps {
  texts: DraftTexts;
  choices: TreeDetails;
  errors: FindEditErrors;
  /** The last attempt to save was refused, and an error remains. */
  isRefused: boolean;
  isInitiallyExpanded: boolean;
  onEdit: (changes: FindDraft) => void;
  getInputRef: (field: keyof FindEditErrors) => Ref<TextInput>;
}

export function TreeDetailsSection({
  texts,
  choices,
  errors,
  isRefused,
  isInitiallyExpanded,
  onEdit,
  getInputRef,
}: TreeDetailsSectionProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const hasError = Boolean(errors.girthCm ?? errors.heightM ?? errors.site);
  return (
    <View style={styles.section}>
      <Pressable
        role="button"
        aria-label="Tree details"
        accessibilityHint={summarizeDetails(texts, choices)}
        aria-expanded={isExpanded}
        // Collapsing would hide the error.
        onPress={() => setIsExpanded(!isExpanded || hasError)}
        style={({ pressed }) => [styles.heading, pressed && styles.pressed]}
      >
        <Icon name="tape-measure" size={20} />
        <View style={styles.title}>
          <Text variant="rowTitle">Tree details</Text>
          {!isExpanded && <Text variant="caption">{summarizeDetails(texts, choices)}</Text>}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
      </Pressable>
      {isExpanded && (
        <View style={styles.fields}>
          <MeasurementField
            ref={getInputRef('girthCm')}
            label="Girth"
            placeholder="2.4 m, 240 cm or 7 ft 10"
            hint="Around the trunk, 1.5 m up."
            text={texts.girthText}
            parseText={parseGirth}
            formatValue={formatGirth}
            isErrorForced={isRefused}
            onChangeText={(girthText) => onEdit({ girthText })}
          />
          <MeasurementField
            ref={getInputRef('heightM')}
            label="Height"
            placeholder="18 m or 60 ft"
            hint="An estimate will do."
            text={texts.heightText}
            parseText={parseHeight}
            formatValue={formatHeight}
            isErrorForced={isRefused}
            onChangeText={(heightText) => onEdit({ heightText })}
          />
          <SiteField
            ref={getInputRef('site')}
            site={texts.site}
            error={errors.site}
            onChange={(site) => onEdit({ site })}
          />
          {CHOICE_TITLES.map(([field, title]) => (
            <ChoiceChips<string>
              key={field}
              label={title}
              labelsByValue={CHOICE_LABELS[field]}
              value={choices[field]}
              onChange={(value) => onEdit({ [field]: value ?? null })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...surfaces.tinted, borderRadius: radii.card },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  pressed: { opacity: 0.7 },
  title: { flex: 1 },
  fields: { gap: spacing.ms, padding: spacing.md, paddingTop: 0 },
});
