import type { Sharing } from '..';

export const sharing: Sharing = {
  copy: text => navigator.clipboard.writeText(text),
  async share(text) {
    if (!('share' in navigator)) return sharing.copy(text).then(() => 'copied');
    try {
      await navigator.share({ text });
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
      throw error;
    }
  },
};
