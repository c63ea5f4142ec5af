import { useState, type ReactElement } from 'react';

import { Chip, Chips } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { ANSWERS, type Answer } from '@/services/billing/local';
import { billing, endPlus, subscribe } from '@/store/plus/plus';

let lastAnswer: Answer = 'accept';

function answerWith(answer: Answer): Answer {
  billing.answerWith(answer);
  return (lastAnswer = answer);
}

export function BillingSwitches(): ReactElement {
  const [answer, setAnswer] = useState(lastAnswer);
  return (
    <>
      <Text variant="label">Billing</Text>
      <Chips label="Plus">
        <Chip testID="debug-plus-on" label="Plus on" onPress={() => subscribe('plus.monthly')} />
        <Chip testID="debug-plus-off" label="Plus off" onPress={endPlus} />
      </Chips>
      <Chips label="How purchases go">
        {ANSWERS.map((choice) => (
          <Chip
            key={choice}
            testID={`debug-billing-${choice}`}
            label={choice}
            selected={choice === answer}
            onPress={() => setAnswer(answerWith(choice))}
          />
        ))}
      </Chips>
    </>
  );
}
