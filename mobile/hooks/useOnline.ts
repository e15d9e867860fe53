import { useEffect, useState } from 'react';
import { isOnline, onConnectionLost, onConnectionRegained } from '@/platform/network';

export function useOnline(): boolean {
  const [online, setOnline] = useState(true);
  useEffect(() => {
    const check = (): void => void isOnline().then(setOnline);
    const stops = [onConnectionLost(check), onConnectionRegained(check)];
    check();
    return () => stops.forEach((stop) => stop());
  }, []);
  return online;
}
