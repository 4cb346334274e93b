import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import { LIMITS } from '../../domain/limits.js';
import { postImport } from '../../services/api/fileCalls';
import { ignoreApiError } from '../../services/background';
import { readPicked } from '../../services/device/files';
import { withSystemPicker } from '../../services/kioskLock';
import { showDone } from '../../services/toasts';
import { failureText } from '../../utils/operatorText';
import { KEYS } from './queryKeys';
import { useChange } from './useChange';
import { useOperatorTexts } from './useOperatorTexts';

/** Resolves to `{ name, uri, bytes }`, without `bytes` if the file is too large, or to null if none was picked. */
async function pickFile() {
  const asset = (await withSystemPicker(() => getDocumentAsync({ base64: false }))).assets?.[0];
  if (!asset) return null;
  const { name, uri, size } = asset;
  return { name, uri, bytes: size > LIMITS.importBytes ? null : await readPicked(asset) };
}

function problemText(t, failure) {
  if (failure.code === 'unreadable_file')
    return t(`import.problems.${failure.reply.problem}`, failure.reply);
  if (failure.code === 'too_large') return t('import.problems.tooLarge');
  return failureText(t, failure);
}

/** Choosing a file, checking it and adding its members. `choices` are the owner's corrections to how it is read. */
export function useImport() {
  const t = useOperatorTexts();
  const navigation = useNavigation();
  const [{ file, choices }, setReading] = useState({});

  const picking = useMutation({
    mutationFn: pickFile,
    onSuccess: (picked) => picked && setReading({ file: picked, choices: {} }),
  });
  const checking = useQuery({
    queryKey: KEYS.importPreview(file?.uri, choices),
    queryFn: ({ signal }) => postImport(file, { ...choices, preview: true }, signal),
    enabled: Boolean(file?.bytes),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
  const adding = useChange(() => postImport(file, choices), {
    onSuccess({ added }) {
      showDone(t('import.done', { count: added }));
      if (navigation.isFocused()) navigation.goBack();
    },
    onError: ignoreApiError,
  });

  const isTooLarge = file && !file.bytes;
  const unclearDate = checking.error?.code === 'date_order_needed' && checking.error.reply.example;
  const failure = isTooLarge
    ? { code: 'too_large' }
    : (!unclearDate && checking.error) || adding.error || picking.error;
  return {
    fileName: file?.name,
    choices,
    choose: (changes) => setReading({ file, choices: { ...choices, ...changes } }),
    pick() {
      adding.reset();
      picking.mutate();
    },
    add: () => adding.mutate(),
    preview: !isTooLarge && checking.data,
    unclearDate,
    problem: failure && problemText(t, failure),
    isChecking: checking.isFetching,
    isAdding: adding.isPending,
  };
}
