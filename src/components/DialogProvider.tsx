import {
  useCallback,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Keyboard} from 'react-native';
import {
  DialogContext,
  type Confirm,
  type Question,
} from '../context/DialogContext';
import {Coverable} from './Coverable';
import {Dialog} from './Dialog';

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
