function linearizeChannel(hexColor: string, startIndex: number): number {
  const value = parseInt(hexColor.slice(startIndex, startIndex + 2), 16) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function calculateLuminance(hexColor: string): number {
  return (
    0.2126 * linearizeChannel(hexColor, 1) +
    0.7152 * linearizeChannel(hexColor, 3) +
    0.0722 * linearizeChannel(hexColor, 5)
  );
}

/** Returns the WCAG 2 contrast ratio of two "#RRGGBB" colours. */
export function calculateContrastRatio(first: string, second: string): number {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
