/** On a phone, `Modal` itself receives Android's Back. */
export function useBrowserBack(_isOpen: boolean, _onBack: () => void): void {}
