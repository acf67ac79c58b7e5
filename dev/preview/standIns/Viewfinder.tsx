import './Viewfinder.css'

import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { LocalFile, ViewfinderProps } from '@/services'

import { phoneSettings } from '../settings'
import { toLocalFile } from './files'
import { drawScene, SCENE_HEIGHT, SCENE_WIDTH } from './scenes'

const captureJpeg = (canvas: HTMLCanvasElement) =>
  new Promise<LocalFile>((resolve, reject) =>
    canvas.toBlob(
      blob =>
        blob ? resolve(toLocalFile(blob, 'capture.jpg')) : reject(new Error('Empty canvas')),
      'image/jpeg',
    ),
  )

export const Viewfinder = ({ ref, isActive, isTorchOn, onReady, style }: ViewfinderProps) => {
  const canvasRef = useRef<HTMLCanvasElement>(null)
  const scene = useStore(phoneSettings, settings => settings.cameraScene)

  useImperativeHandle(ref, () => ({ capture: () => captureJpeg(canvasRef.current!) }))

  const reportReady = useEffectEvent(() => onReady?.({ hasTorch: true }))
  useEffect(() => {
    drawScene(canvasRef.current!, scene).then(() => reportReady())
  }, [scene])

  return (
    <View style={style}>
      <canvas
        ref={canvasRef}
        className="viewfinder"
        width={SCENE_WIDTH}
        height={SCENE_HEIGHT}
        data-active={isActive}
        data-torch={isTorchOn}
      />
    </View>
  )
}
