import { createRoot } from 'react-dom/client'
import { enableScreens } from 'react-native-screens'

import App from './app/App'

// Off by default in a browser, which leaves hidden tabs within reach of the keyboard.
enableScreens()

createRoot(document.getElementById('root') as HTMLElement).render(<App />)
