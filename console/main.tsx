import { MantineProvider } from '@mantine/core';
import '@mantine/core/styles.css';
import { createRoot } from 'react-dom/client';
import { BrowserRouter } from 'react-router';
import { Console } from './Console';
import './i18n';
import './styles.css';
import { cssVariables, theme } from './theme';

createRoot(document.getElementById('root') as HTMLElement).render(
  <MantineProvider theme={theme} cssVariablesResolver={cssVariables} defaultColorScheme="auto">
    <BrowserRouter basename="/console">
      <Console />
    </BrowserRouter>
  </MantineProvider>,
);
