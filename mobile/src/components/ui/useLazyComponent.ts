import { useEffect, useState, type ComponentType } from 'react';
import { loadAllTexts } from '../../i18n';

export type ComponentLoader = () => Promise<{ default: ComponentType }>;

const loadedComponents = new Map<ComponentLoader, ComponentType>();

/** Loads a component together with the texts that are not loaded at startup. */
export async function loadComponent(load: ComponentLoader) {
  const [module] = await Promise.all([load(), loadAllTexts()]);
  loadedComponents.set(load, module.default);
}

// React.lazy would hold its fallback for 300 ms even when the code is already there.
export function useLazyComponent(load: ComponentLoader) {
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    loadedComponents.has(load) ? 'loaded' : 'loading',
  );
  useEffect(() => {
    if (status !== 'loading') return;
    loadComponent(load).then(
      () => setStatus('loaded'),
      () => setStatus('failed'),
    );
  }, [load, status]);
  return {
    Component: loadedComponents.get(load),
    hasFailed: status === 'failed',
    retry: () => setStatus('loading'),
  };
}
