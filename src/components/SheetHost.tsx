import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useReducer,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {useProvided} from '../context/useProvided';
import {Coverable} from './Coverable';

const CountSheetContext = createContext<((change: number) => void) | null>(
  null,
);

export function SheetHost({children}: PropsWithChildren): ReactElement {
  const [openSheets, count] = useReducer(
    (open: number, change: number) => open + change,
    0,
  );
  return (
    <CountSheetContext value={count}>
      <BottomSheetModalProvider>
        <Coverable covered={openSheets > 0}>{children}</Coverable>
      </BottomSheetModalProvider>
    </CountSheetContext>
  );
}

export function useCoverApp(covering: boolean): void {
  const count = useProvided(CountSheetContext, 'SheetHost');
  useEffect(() => {
    if (covering) {
      count(1);
      return () => count(-1);
    }
  }, [covering, count]);
}
