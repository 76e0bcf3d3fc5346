import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { size, space } from '../../lib/theme/tokens';
import { useColors } from '../../lib/theme/use-colors';
import { RowGroupItem } from './Card';
import { SearchIcon } from './icons';
import { Column } from './Layout';
import { OptionRow } from './OptionRow';
import type { Option } from './OptionSheet';
import { Footnote } from './Section';
import { SheetFrame } from './Sheet';
import { Input } from './TextField';

interface SearchSheetProps {
  title: string;
  searchLabel: string;
  selectedValue: string;
  search(query: string): Option<string>[];
  describeNoMatch(query: string): string;
  onClose(value: string | null): void;
}

/** Chooses from a long list. The current value comes first. */
export function SearchSheet({
  searchLabel,
  selectedValue,
  search,
  describeNoMatch,
  ...sheetProps
}: SearchSheetProps): ReactElement {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const [query, setQuery] = useState('');
  const [answer, setAnswer] = useState<string>();
  const options = search(query).sort(
    (first, second) =>
      Number(second.value === selectedValue) - Number(first.value === selectedValue),
  );
  return (
    <SheetFrame {...sheetProps} answer={answer}>
      <Column gap="md" style={{ height: height * 0.7, flexShrink: 1, paddingHorizontal: space.lg }}>
        <Input
          label={searchLabel}
          placeholder={searchLabel}
          autoCorrect={false}
          prefix={<SearchIcon size={size.icon} color={colors.textMuted} />}
          value={query}
          onChangeText={setQuery}
        />
        <FlatList
          data={options}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={<Footnote>{describeNoMatch(query)}</Footnote>}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
              <OptionRow
                {...item}
                isSelected={item.value === (answer ?? selectedValue)}
                onPress={() => setAnswer(item.value)}
              />
            </RowGroupItem>
          )}
        />
      </Column>
    </SheetFrame>
  );
}
