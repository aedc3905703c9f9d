@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';
@import '@pipstep/ui/theme.css';

@source './src';
