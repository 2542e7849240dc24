import { MAX_NAME_SEARCH_LENGTH } from '@fettle/domain/social';
import { type ReactNode, useEffect, useState } from 'react';
import { EmptyState, TextInput } from '../../ui/index.ts';

const DEBOUNCE_MS = 300;

/** `onSearch` must be referentially stable. */
export function NameSearch({ onSearch }: { onSearch: (search: string) => void }): ReactNode {
  const [text, setText] = useState('');
  useEffect(() => {
    const timerId = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timerId);
  }, [text, onSearch]);

  return (
    <TextInput
      label="Search by name"
      placeholder="Search by name"
      isLabelHidden
      icon="search"
      value={text}
      onChangeText={setText}
      maxLength={MAX_NAME_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
    />
  );
}

export function NoNameMatches(): ReactNode {
  return (
    <EmptyState
      icon="search"
      title="Nobody by that name"
      message="Check the spelling, or try part of it."
    />
  );
}
