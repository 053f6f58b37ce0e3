import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Submission {
  /** The serialised request. */
  fingerprint: string;
  idempotencyKey: string;
}

interface PaymentState {
  /** The latest request to create a purchase, for as long as repeating it is a retry. */
  submission: Submission | null;
  isBrowserOpen: boolean;
}

const initialState: PaymentState = { submission: null, isBrowserOpen: false };

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    submissionStarted(state, action: PayloadAction<Submission>) {
      state.submission = action.payload;
    },
    submissionSettled(state) {
      state.submission = null;
    },
    browserVisibilityChanged(state, action: PayloadAction<boolean>) {
      state.isBrowserOpen = action.payload;
    },
  },
  selectors: {
    selectSubmission: (state) => state.submission,
    selectIsPaymentBrowserOpen: (state) => state.isBrowserOpen,
  },
});

export const { browserVisibilityChanged, submissionSettled, submissionStarted } =
  paymentSlice.actions;
export const { selectIsPaymentBrowserOpen, selectSubmission } = paymentSlice.selectors;
