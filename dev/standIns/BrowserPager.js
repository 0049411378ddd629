import { Children, useEffect, useImperativeHandle, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

/** Stands in for react-native-pager-view with CSS scroll snapping. */
export function BrowserPager({ ref, initialPage = 0, scrollEnabled = true, onPageSelected, style, children }) {
  const containerRef = useRef(null)
  const pageIndexRef = useRef(initialPage)

  function scrollToPage(pageIndex) {
    containerRef.current.scrollTo({ left: pageIndex * containerRef.current.clientWidth })
  }

  function reportPage({ currentTarget: { scrollLeft, clientWidth } }) {
    const position = Math.round(scrollLeft / clientWidth)
    if (clientWidth === 0 || position === pageIndexRef.current) return
    pageIndexRef.current = position
    onPageSelected?.({ nativeEvent: { position } })
  }

  useImperativeHandle(ref, () => ({ setPage: scrollToPage }))
  useEffect(() => scrollToPage(pageIndexRef.current), [])

  return (
    <View style={style}>
      <div
        ref={containerRef}
        tabIndex={0}
        onScroll={reportPage}
        style={{
          position: 'absolute',
          inset: 0,
          display: 'flex',
          overflowX: scrollEnabled ? 'auto' : 'hidden',
          scrollSnapType: 'x mandatory',
          scrollbarWidth: 'none',
        }}
      >
        {Children.map(children, child => (
          <View style={styles.page}>{child}</View>
        ))}
      </div>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { width: '100%', overflow: 'hidden', scrollSnapAlign: 'start' },
})
