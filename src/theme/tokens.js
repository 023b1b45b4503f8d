const tabularDigits = {fontVariant: ['tabular-nums']};

const sharedTokens = {
  spacing: {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32},
  radii: {sm: 6, md: 10, lg: 12, xl: 16},
  sizes: {touchTarget: 44, control: 48, row: 52, column: 480},
  typography: {
    clock: {fontSize: 56, lineHeight: 68, fontWeight: '700', ...tabularDigits},
    headline: {
      fontSize: 30,
      lineHeight: 38,
      fontWeight: '700',
      ...tabularDigits,
    },
    display: {fontSize: 24, lineHeight: 30, fontWeight: '700'},
    number: {fontSize: 20, lineHeight: 26, fontWeight: '600', ...tabularDigits},
    title: {fontSize: 17, lineHeight: 22, fontWeight: '600'},
    button: {fontSize: 15, lineHeight: 20, fontWeight: '600'},
    strong: {fontSize: 15, lineHeight: 20, fontWeight: '500'},
    body: {fontSize: 15, lineHeight: 20},
    label: {fontSize: 13, lineHeight: 18, fontWeight: '600'},
    status: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
    detail: {fontSize: 13, lineHeight: 18},
    badge: {fontSize: 12, lineHeight: 16, fontWeight: '500'},
    caption: {fontSize: 12, lineHeight: 16},
  },
};

/** A tone has a `text` colour that reads on its `tint`, and a `dot` for marks. */
function createTone(text, tint, dot) {
  return {text, tint, dot};
}

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: {
    page: '#DFE2EA',
    background: '#F4F5F7',
    surface: '#FFFFFF',
    pressed: '#EAECF0',
    track: '#E9EBEF',
    border: '#E4E7EC',
    controlBorder: '#D0D5DD',
    text: '#101828',
    secondary: '#475467',
    tertiary: '#667085',
    button: '#4F46E5',
    buttonPressed: '#4338CA',
    successButton: '#067647',
    dangerButton: '#B42318',
    dangerButtonPressed: '#912018',
    onButton: '#FFFFFF',
    toast: '#1D2939',
    backdrop: 'rgba(16, 24, 40, 0.5)',
    photoBackdrop: '#000000',
  },
  tones: {
    accent: createTone('#4F46E5', '#EEF2FF', '#4F46E5'),
    success: createTone('#067647', '#ECFDF3', '#17B26A'),
    warning: createTone('#B54708', '#FFFAEB', '#F79009'),
    danger: createTone('#B42318', '#FEF3F2', '#F04438'),
    info: createTone('#175CD3', '#EFF8FF', '#2E90FA'),
    holiday: createTone('#6941C6', '#F4F3FF', '#7A5AF8'),
    neutral: createTone('#475467', '#F2F4F7', '#98A2B3'),
  },
};

export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: {
    ...lightTheme.colors,
    page: '#05080F',
    background: '#0C111D',
    surface: '#161B26',
    pressed: '#272D3A',
    track: '#272D3A',
    border: '#2A303C',
    controlBorder: '#414857',
    text: '#F5F6F8',
    secondary: '#C3C8D1',
    tertiary: '#9CA3B0',
    button: '#5B54E8',
    toast: '#39404F',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  tones: {
    accent: createTone('#A5B4FC', '#23264D', '#818CF8'),
    success: createTone('#75E0A7', '#0C2E21', '#17B26A'),
    warning: createTone('#FEC84B', '#38270B', '#F79009'),
    danger: createTone('#FDA29B', '#3F1815', '#F04438'),
    info: createTone('#84CAFF', '#10294B', '#2E90FA'),
    holiday: createTone('#C3B5FD', '#2A1F4F', '#9B8AFB'),
    neutral: createTone('#C3C8D1', '#222835', '#858D9D'),
  },
};
