const SPACE_ACTIVATED_ROLES = new Set(['checkbox', 'radio', 'switch', 'tab']);
const ARROW_KEY_STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function focusSibling(element: HTMLElement, step: number): void {
  const group = element.closest('[role=radiogroup], [role=tablist]');
  const siblings = [...(group?.querySelectorAll<HTMLElement>(`[role=${element.role}]`) ?? [])];
  siblings.at((siblings.indexOf(element) + step) % siblings.length)?.focus();
}

// react-native-web gives these roles only the Enter key, and a link in text no key.
function handleKeyDown(event: KeyboardEvent): void {
  const { target, key } = event;
  if (!(target instanceof HTMLElement)) return;
  if (key === 'Enter' && target.role === 'link') {
    // Otherwise a `Pressable` around the text is pressed instead.
    event.stopPropagation();
    target.click();
  }
  if (!SPACE_ACTIVATED_ROLES.has(target.role ?? '')) return;
  const step = ARROW_KEY_STEPS[key];
  if (key === ' ') {
    event.preventDefault();
    if (!event.repeat) target.click();
  } else if (step && (target.role === 'radio' || target.role === 'tab')) {
    event.preventDefault();
    focusSibling(target, step);
  }
}

/** Sets the page's language and adds the standard keys of ARIA controls. Returns the clean-up. */
export function configureDocument(language: string): (() => void) | undefined {
  document.documentElement.lang = language;
  document.addEventListener('keydown', handleKeyDown, { capture: true });
  return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
}
