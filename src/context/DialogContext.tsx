import {
  createContext,
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Keyboard} from 'react-native';
import {Coverable} from '../components/Coverable';
import {Dialog, type Question} from '../components/Dialog';
import {useProvided} from './useProvided';

export type Confirm = (question: Question) => Promise<boolean>;

const DialogContext = createContext<Confirm | null>(null);

export function DialogProvider({children}: PropsWithChildren): ReactElement {
  const [question, setQuestion] = useState<Question | null>(null);
  const settle = useRef<(confirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(next => {
    settle.current?.(false);
    Keyboard.dismiss();
    setQuestion(next);
    return new Promise(resolve => {
      settle.current = resolve;
    });
  }, []);

  const answer = (confirmed: boolean): void => {
    setQuestion(null);
    settle.current?.(confirmed);
  };

  return (
    <DialogContext value={confirm}>
      <Coverable covered={question !== null}>{children}</Coverable>
      {question && <Dialog {...question} onAnswer={answer} />}
    </DialogContext>
  );
}

/** Resolves false when the dialog is cancelled, dismissed or replaced by another. */
export function useConfirm(): Confirm {
  return useProvided(DialogContext, 'DialogProvider');
}
