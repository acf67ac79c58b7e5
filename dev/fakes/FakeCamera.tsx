import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { View } from 'react-native'

import type { Camera, LocalFile, ViewfinderProps } from '@/services'

import { createLocalFile } from './files'
import { FakePermission } from './FakePermission'

const FakeViewfinder = ({ camera, ...props }: ViewfinderProps & { camera: FakeCamera }) => {
  useImperativeHandle(props.ref, () => ({ capture: () => camera.capture() }))

  const reportState = useEffectEvent(() =>
    camera.error ? props.onError?.(camera.error) : props.onReady?.({ hasTorch: true }),
  )
  useEffect(() => reportState(), [])

  useEffect(() => {
    camera.isActive = props.isActive
    camera.isTorchOn = props.isTorchOn
    return () => {
      camera.isActive = false
    }
  }, [camera, props.isActive, props.isTorchOn])

  return <View testID="viewfinder" style={props.style} />
}

export class FakeCamera extends FakePermission implements Camera {
  isActive = false
  isTorchOn = false
  /** When set, a viewfinder reports it on mounting instead of becoming ready. */
  error: Error | null = null
  private captureCount = 0

  capture = async (): Promise<LocalFile> => {
    this.captureCount += 1
    return createLocalFile({ name: `capture-${this.captureCount}.jpg` })
  }

  Viewfinder = (props: ViewfinderProps) => <FakeViewfinder {...props} camera={this} />
}
