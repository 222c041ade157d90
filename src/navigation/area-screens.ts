import type { ComponentType } from 'react';

import { SettingsScreen } from '@/screens/account/settings-screen';
import { EnterCodeScreen } from '@/screens/auth/enter-code-screen';
import { RegisterScreen } from '@/screens/auth/register-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { WelcomeScreen } from '@/screens/auth/welcome-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { BlockedAccountsScreen } from '@/screens/safety/blocked-accounts-screen';
import { SourceReaderScreen } from '@/screens/sources/source-reader-screen';

import type { AccountParams, GuestParams, ScreenTable, TabParams } from './route-params';

export const TAB_SCREENS: Partial<Record<keyof TabParams, ComponentType>> = {
  Home: HomeScreen,
  // Directory
  // Rooms
  // Network
  // Study
};

export const GUEST_SCREENS: Partial<ScreenTable<GuestParams>> = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  EnterCode: EnterCodeScreen,
  Register: RegisterScreen,
};

export const ACCOUNT_SCREENS: Partial<ScreenTable<AccountParams>> = {
  // Account
  Settings: SettingsScreen,
  // Directory and listings
  // Claims and moderation
  // Members
  // Rooms
  // Network and messages
  // Blocks and reports
  BlockedAccounts: BlockedAccountsScreen,
  // Library and sources
  SourceReader: SourceReaderScreen,
  // Attention and reminders
  // Training
  // Study
  // Assistant
};
