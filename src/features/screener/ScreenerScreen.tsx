import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { OfflineBar } from '@/components/OfflineBar';
import { Screen, TOP_EDGES } from '@/components/ui';
import type { TabParamList, TabScreenProps } from '@/navigation/types';
import type { ScreenDefinition, ScreenResult } from '@/services/api/screener';

import { ScreenForm } from './form/ScreenForm';
import { ResultList } from './results/ResultList';
import { createDefinition } from './screenDefinition';
import { ScreenerHeader } from './ScreenerHeader';
import { ScreenerStatus } from './ScreenerStatus';
import { useScreenDraft } from './useScreenDraft';
import { useScreenRunner } from './useScreenRunner';

export function ScreenerScreen({ route, navigation }: TabScreenProps<'Screener'>): ReactElement {
  const draft = useScreenDraft();
  const runner = useScreenRunner();
  const listRef = useRef<FlashListRef<ScreenResult>>(null);
  useScrollToTop(listRef);

  function runDefinition(definition: ScreenDefinition, requestId?: string): void {
    Keyboard.dismiss();
    listRef.current?.scrollToOffset({ offset: 0 });
    draft.setDefinition(definition);
    runner.startRun(definition, requestId);
  }

  function resetForm(): void {
    draft.setDefinition(createDefinition());
    runner.clearRun();
  }

  // The params are cleared once applied, so that a remount cannot spend another run.
  const applyParams = useEffectEvent(({ definition, requestId }: TabParamList['Screener'] = {}) => {
    if (!definition) return;
    runDefinition(definition, requestId);
    navigation.setParams({ definition: undefined, requestId: undefined });
  });
  useEffect(() => applyParams(route.params), [route.params]);

  return (
    <Screen edges={TOP_EDGES}>
      <ScreenerHeader />
      <OfflineBar />
      <ResultList
        ref={listRef}
        run={runner.run}
        header={
          <>
            <ScreenForm
              draft={draft}
              isRunning={runner.isRunning}
              onSubmit={() => runDefinition(draft.definition)}
              onClear={resetForm}
            />
            <ScreenerStatus draft={draft} runner={runner} onRun={runDefinition} />
          </>
        }
      />
    </Screen>
  );
}
