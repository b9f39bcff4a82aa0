import { getSiteKey, listSites } from '@leafmark/domain/collection';
import { useMemo, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useFindsWhileFocused } from '../../hooks/useFindsWhileFocused';
import { FilterChip } from '../base/FilterChip';
import { Row } from '../base/Row';
import { TextField } from '../base/TextField';

const MAX_SUGGESTION_COUNT = 4;

interface SiteFieldProps {
  site: string;
  error: string | undefined;
  onChange: (site: string) => void;
  ref?: Ref<TextInput>;
}

/** Suggests the most recent sites that contain the typed text. */
export function SiteField({ site, onChange, ...fieldProps }: SiteFieldProps) {
  const finds = useFindsWhileFocused();
  const suggestions = useMemo(() => listSites(finds), [finds])
    .filter((other) => other !== site && getSiteKey(other).includes(getSiteKey(site)))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <TextField
        {...fieldProps}
        label="Site"
        placeholder="A street, park or wood"
        hint="For your own records. Researchers never see it."
        value={site}
        onChangeText={onChange}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {suggestions.length > 0 && (
        <Row>
          {suggestions.map((other) => (
            <FilterChip
              key={other}
              role="button"
              label={other}
              selected={false}
              onPress={() => onChange(other)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
