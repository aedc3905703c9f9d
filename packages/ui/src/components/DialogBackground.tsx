import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

const DialogCountContext = createContext<(update: (count: number) => number) => void>(
  () => undefined,
);

type DialogBackgroundProps = {
  children: ReactNode;
};

/** Hides `children` from screen readers while a Dialog is open above them. */
export function DialogBackground({ children }: DialogBackgroundProps): ReactElement {
  const [openDialogCount, setOpenDialogCount] = useState(0);

  return (
    <DialogCountContext value={setOpenDialogCount}>
      <View aria-hidden={openDialogCount > 0} collapsable={false} className="flex-1">
        {children}
      </View>
    </DialogCountContext>
  );
}

export function useHiddenBackground(isDialogOpen: boolean): void {
  const setOpenDialogCount = useContext(DialogCountContext);

  useEffect(() => {
    if (!isDialogOpen) {
      return;
    }
    setOpenDialogCount(count => count + 1);
    return () => setOpenDialogCount(count => count - 1);
  }, [isDialogOpen, setOpenDialogCount]);
}
