import { useMemo } from 'react';

import { useActions, useAppState, useNow } from '../../context/AppContext';
import { listPrompts } from '../../rules/log/prompts';
import FreshStartPrompt from './FreshStartPrompt';
import GapPrompt from './GapPrompt';
import LeavePrompt from './LeavePrompt';
import LongEntryPrompt from './LongEntryPrompt';
import SummaryShiftPrompt from './SummaryShiftPrompt';

const PROMPT_COMPONENTS = {
  longEntry: LongEntryPrompt,
  gap: GapPrompt,
  summaryShift: SummaryShiftPrompt,
  leave: LeavePrompt,
  freshStart: FreshStartPrompt,
};

/** Shows the most urgent question about the log that the driver has not dismissed. */
export default function LogPrompt() {
  const records = useAppState((state) => state.records);
  const dismissedIds = useAppState((state) => state.preferences.dismissedPromptIds);
  const now = useNow();
  const { dismissPrompt } = useActions();

  const prompts = useMemo(() => listPrompts({ ...records, now }), [records, now]);
  const prompt = prompts.find(({ id }) => !dismissedIds?.includes(id));
  if (!prompt) return null;

  const Prompt = PROMPT_COMPONENTS[prompt.type];
  return <Prompt key={prompt.id} prompt={prompt} onDismiss={() => dismissPrompt(prompt.id)} />;
}
