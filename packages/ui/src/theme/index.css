@import './colors.css';
@import './shapes.css';
@import './typography.css';
@import './heroui.css';

@source '..';
