import { Component, type ReactNode } from "react"

import { FailureView } from "@/components/app/failure-view"

interface ErrorBoundaryState {
  hasError: boolean
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true }
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children
    }
    return (
      <FailureView
        title="Something went wrong"
        message="This screen couldn’t be shown. Your visits and photos are safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    )
  }
}
