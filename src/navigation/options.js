import { DefaultTheme } from '@react-navigation/native';
import { HeaderBar } from '../components/shell/HeaderBar';
import { colors } from '../constants/theme';

export const navigationTheme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page, text: colors.text },
};

export const screenOptions = {
  header: ({ route, options, back, navigation }) => (
    <HeaderBar title={options.title ?? route.name} onBack={back && navigation.goBack}>
      {options.headerRight?.()}
    </HeaderBar>
  ),
};
